import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { CheckMark, Text } from '../../../shared/components';
import { useIsCramped } from '../../../shared/hooks/useIsCramped';
import { colors } from '../../../shared/theme/tokens';
import type { Tally } from '../hooks/useTallies';
import { VoterNames } from './VoterNames';

const BAR = { height: 8, rx: 4 };

interface OptionResultProps {
  tally: Tally;
  showsNames: boolean;
}

/** An option of a closed poll, with its share of the voters. */
export function OptionResult({ tally, showsNames }: OptionResultProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { option, percent, isChosen, names, spoken } = tally;
  const share = t('polls.percent', { percent });
  return (
    <View accessible aria-label={`${spoken}: ${share}`} className="gap-1 pt-1">
      <View className={clsx('flex-row items-end gap-x-3', isCramped && 'flex-wrap')}>
        <View className="max-w-full shrink flex-row items-end gap-1.5">
          <Text variant="small" className="min-w-0 shrink">
            {option}
          </Text>
          {isChosen && (
            <View className={isCramped ? 'pb-2.5' : 'pb-0.5'}>
              <CheckMark checked size={16} />
            </View>
          )}
        </View>
        <Text variant="small" className="ml-auto">
          {share}
        </Text>
      </View>
      <Svg width="100%" height={BAR.height}>
        <Rect {...BAR} width="100%" fill={colors.white} fillOpacity={0.1} />
        <Rect {...BAR} width={`${percent}%`} fill={colors.action} />
      </Svg>
      {showsNames && <VoterNames names={names} />}
    </View>
  );
}
