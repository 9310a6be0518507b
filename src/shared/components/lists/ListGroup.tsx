import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a line between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card padded={false} className="px-4">
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <View className="h-px bg-card-outline" />}
          {row}
        </>
      ))}
    </Card>
  );
}
