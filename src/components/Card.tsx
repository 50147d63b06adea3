import clsx from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '../theme/effects';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps) {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-surface', className)} style={CARD_SHADOW}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card whose children are rows, with a divider between each pair. */
export function RowCard({ children, className }: CardProps) {
  return (
    <Card className={className}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
