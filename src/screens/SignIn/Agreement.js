import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  IconWell,
  RowLabel,
  Text,
  Touchable,
} from '../../components';
import { useOpenPolicy } from '../../components/BusinessDetails';
import { colors, space } from '../../constants';

const POLICY_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
};

/** The policies and the age question. `onAgree` gets { under14 }. */
export default function Agreement({ disabled, onAgree }) {
  const { t } = useTranslation();
  const openPolicy = useOpenPolicy();
  return (
    <>
      <View>
        {Object.entries(POLICY_ICONS).map(([policy, icon]) => (
          <Touchable
            key={policy}
            role="link"
            onPress={() => openPolicy(policy)}
            style={styles.policy}
          >
            <IconWell icon={icon} size={36} />
            <RowLabel label={t(`settings.business.${policy}`)} />
            <Icon name="open-in-new" color={colors.textSoft} size={20} />
          </Touchable>
        ))}
      </View>
      <Text variant="small" color={colors.textSoft}>
        {t('signIn.consent.age')}
      </Text>
      <Button
        testID="agree-adult"
        label={t('signIn.consent.adult')}
        disabled={disabled}
        onPress={() => onAgree({ under14: false })}
      />
      <Button
        testID="agree-child"
        kind="outline"
        label={t('signIn.consent.child')}
        disabled={disabled}
        onPress={() => onAgree({ under14: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  policy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
  },
});
