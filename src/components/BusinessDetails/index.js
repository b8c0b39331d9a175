import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, space } from '../../constants';
import { openUrl } from '../../device/links';
import { selectService } from '../../store/server/session';
import DetailRows from '../DetailRows';
import Sheet from '../Sheet';
import Text from '../Text';
import { toast } from '../Toast';
import Touchable from '../Touchable';

/** Gives `openPolicy('terms' | 'privacy')`, which opens the operator's page in the browser. */
export function useOpenPolicy() {
  const { t } = useTranslation();
  const { policies } = useSelector(selectService);
  return async policy => {
    try {
      await openUrl(policies[policy]);
    } catch {
      toast(t('settings.cannotOpen'), 'error');
    }
  };
}

/** One row of links: the operator's terms, privacy policy and business details. */
export default function BusinessDetails() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { business } = useSelector(selectService);
  const openPolicy = useOpenPolicy();
  const [isOpen, setOpen] = useState(false);
  // The server has not been reached yet.
  if (!business) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Link label={t('business.terms')} onPress={() => openPolicy('terms')} />
      <Link
        label={t('business.privacy')}
        onPress={() => openPolicy('privacy')}
      />
      <Link
        role="button"
        label={t('business.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('business.title')}
        onClose={() => setOpen(false)}
      >
        <DetailRows
          rows={Object.entries(business).map(
            ([name, value]) => value && { label: t(`business.${name}`), value },
          )}
        />
      </Sheet>
    </View>
  );
}

const Link = ({ label, ...props }) => (
  <Touchable role="link" style={styles.link} {...props}>
    <Text variant="caption" color={colors.textSoft} style={styles.underlined}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  underlined: { textDecorationLine: 'underline' },
});
