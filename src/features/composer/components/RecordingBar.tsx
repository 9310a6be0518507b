import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '../../../shared/components';
import { formatDuration } from '../../../shared/utils/dates';
import { Waveform } from '../../media';
import type { Take } from '../services/ClipRecorder';

const SILENCE = Array.from({ length: 14 }, () => 0);
/** The bar is one line high, and all of its hint must fit. */
const TEXT_SCALE = 1.3;

interface RecordingBarProps {
  take: Take;
  onCancel: () => void;
}

/** It lies over the text field, which stays beneath it so that the keyboard does not move. */
export function RecordingBar({ take, onCancel }: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 flex-row items-center gap-2 bg-bar px-2">
      <Text weight="medium" tone="live" maxFontSizeMultiplier={TEXT_SCALE} className="min-w-9">
        {formatDuration(take.seconds)}
      </Text>
      <View className="max-w-16 flex-1 overflow-hidden">
        <Waveform bars={[...SILENCE, ...take.levels].slice(-SILENCE.length)} />
      </View>
      <View className="ml-auto shrink flex-row items-center">
        {take.isHandsFree ? (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('recorder.discard')}
            onPress={onCancel}
          />
        ) : (
          <>
            <Icon name="chevron-back" size={14} tone="hint" />
            <Text
              variant="small"
              tone="hint"
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_SCALE}
              className="shrink"
            >
              {t('recorder.slideToCancel')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
