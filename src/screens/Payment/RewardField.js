import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import { Field, Notice, Text, Touchable } from '../../components';
import { colors, space } from '../../constants';

/** Reward cash for all or part of the amount. */
export default function RewardField({ choice }) {
  const { t } = useTranslation();
  const { field } = useController({
    name: 'reward',
    control: choice.form.control,
  });
  const { rewardPart, mostReward, rewardThatWorks, setReward } = choice;
  const usesAll = rewardPart === mostReward;
  return (
    <>
      <Field
        {...field}
        label={t('payment.reward.label')}
        aside={t('payment.reward.have', { amount: won(choice.rewardCash) })}
        error={choice.rewardError}
        icon="star-four-points-outline"
        placeholder="0"
        inputMode="numeric"
        suffix={
          <Touchable
            onPress={() => setReward(usesAll ? 0 : mostReward)}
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
      {rewardThatWorks !== null && (
        <Notice
          tone="pending"
          icon="alert-circle-outline"
          message={t('rules.minimum.why', {
            method: t(`rules.methods.${choice.method}`),
            min: choice.offer.minimum,
          })}
          action={{
            label: t(`rules.minimum.${rewardThatWorks ? 'use' : 'useNone'}`, {
              reward: rewardThatWorks,
            }),
            onPress: () => setReward(rewardThatWorks),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  all: { justifyContent: 'center', paddingHorizontal: space.sm },
});
