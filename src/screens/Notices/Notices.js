import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkRow, List, Screen, Sheet, Text } from '../../components';
import { colors, space } from '../../constants';
import notices from './notices.json';

export default function Notices() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  return (
    <Screen title={t('notices.title')} scroll={false} testID="notices">
      <List
        data={notices}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Text variant="small" color={colors.textSoft} style={styles.intro}>
            {t('notices.intro')}
          </Text>
        }
        renderItem={({ item }) => (
          <LinkRow
            label={item.name}
            hint={item.license}
            onPress={() => setOpened(item)}
          />
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="label" color={colors.goldText}>
            {[opened.license, opened.author].filter(Boolean).join(' · ')}
          </Text>
          <Text selectable variant="small">
            {opened.text || t('notices.noText')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { padding: space.xs } });
