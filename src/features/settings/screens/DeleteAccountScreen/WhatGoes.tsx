import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../../../shared/components';
import { useServer } from '../../../../shared/services';

const LOSSES = [
  { name: 'account', icon: 'person-outline' },
  { name: 'messages', icon: 'chatbubble-outline' },
  { name: 'files', icon: 'images-outline' },
  { name: 'answers', icon: 'heart-outline' },
  { name: 'dms', icon: 'people-outline' },
] as const;

export function WhatGoes(): ReactElement {
  const { t } = useTranslation();
  const server = useServer();
  return (
    <View className="gap-3">
      <Text tone="secondary">{t('settings.deletion.intro', { name: server.name })}</Text>
      <Card className="gap-3">
        {LOSSES.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <Icon name={icon} size={20} tone="danger" />
            <Text variant="small" className="flex-1">
              {t(`settings.deletion.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
