import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import { Field, Panel, Text, Touchable } from '../../components';
import { colors, space } from '../../constants';

/** Reward cash for all or part of the amount. */
export default function RewardCard({ choice }) {
  const { t } = useTranslation();
  const { field } = useController({
    name: 'reward',
    control: choice.form.control,
  });
  const usesAll = choice.rewardPart === choice.mostReward;
  return (
    <Panel>
      <Field
        {...field}
        label={t('payment.reward.label')}
        hint={t('payment.reward.have', {
          amount: won(choice.rewardCash),
        })}
        error={choice.rewardError}
        prefix="₩"
        placeholder="0"
        inputMode="numeric"
        suffix={
          <Touchable
            onPress={() => choice.setReward(usesAll ? 0 : choice.mostReward)}
            style={styles.all}
          >
            <Text
              variant="strong"
              color={colors.goldText}
              maxFontSizeMultiplier={1.3}
            >
              {t(usesAll ? 'payment.reward.none' : 'payment.reward.all')}
            </Text>
          </Touchable>
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  all: { justifyContent: 'center', paddingHorizontal: space.sm },
});
