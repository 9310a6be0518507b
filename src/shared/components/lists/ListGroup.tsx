import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  className?: string;
}

/** A card of rows with a line between each two. */
export function ListGroup({ children, className }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card padded={false} className={clsx('px-4', className)}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <View className="h-px bg-card-outline" />}
          {row}
        </>
      ))}
    </Card>
  );
}
