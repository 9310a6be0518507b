import { PUSH_KINDS, type NotificationChoices } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListGroup,
  OfflinePill,
  SectionLabel,
  SwitchRow,
  Text,
  useToast,
} from '../../../../shared/components';
import { describeError, useIsOffline } from '../../../../shared/services';
import { useChoices } from '../../hooks/useChoices';
import { useNotifications } from '../../services/Notifications';
import { MissingChoices } from './MissingChoices';

export function Choices(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { preferences } = useNotifications();
  const choices = useChoices();
  const isOffline = useIsOffline();

  function change(changed: Partial<NotificationChoices>): void {
    preferences.change(changed).catch((error: unknown) => {
      toast.error(t('notifications.notSaved', { cause: describeError(error, t) }));
    });
  }

  if (!choices) return <MissingChoices />;
  return (
    <>
      {isOffline && <OfflinePill message={t('settings.offline')} />}
      <ListGroup>
        <SwitchRow
          title={t('notifications.allow')}
          value={!choices.allOff}
          disabled={isOffline}
          onValueChange={(isOn) => change({ allOff: !isOn })}
        />
      </ListGroup>
      <View className="gap-2">
        <SectionLabel>{t('notifications.tellMeAbout')}</SectionLabel>
        <ListGroup>
          {PUSH_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              title={t(`notifications.kinds.${kind}`)}
              value={choices[kind]}
              disabled={isOffline || choices.allOff}
              onValueChange={(isOn) => change({ [kind]: isOn })}
            />
          ))}
        </ListGroup>
        <Text variant="caption" tone="hint" className="px-1">
          {t('notifications.privacy')}
        </Text>
      </View>
    </>
  );
}
