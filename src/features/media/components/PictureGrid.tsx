import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Touchable, type TouchableProps } from '../../../shared/components';
import type { ShownAttachment } from '../../outbox';
import { aspectRatioOf } from '../services/attachments';
import { inGridRows } from '../services/gridRows';
import { Thumbnail } from './Thumbnail';

/** A lone picture keeps its shape between these, and is cropped beyond them. */
const TALLEST = 3 / 4;
const WIDEST = 2;

interface PictureGridProps {
  pictures: ShownAttachment[];
  propsFor: (picture: ShownAttachment) => TouchableProps;
}

/** Its size follows from the message alone, so nothing moves when the pictures load. */
export function PictureGrid({ pictures, propsFor }: PictureGridProps): ReactElement | null {
  const [first] = pictures;
  if (!first) return null;
  const shapeOf = (row: ShownAttachment[]): number =>
    pictures.length === 1
      ? clamp(aspectRatioOf(first), TALLEST, WIDEST)
      : Math.max(row.length, WIDEST);

  return (
    <View className="gap-0.5 overflow-hidden rounded-card">
      {inGridRows(pictures).map((row, index) => (
        <View key={index} className="w-full flex-row gap-0.5" style={{ aspectRatio: shapeOf(row) }}>
          {row.map((picture) => (
            <Touchable key={picture.id} {...propsFor(picture)} className="flex-1">
              <Thumbnail attachment={picture} version="moving" />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
