import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card that draws a divider between its children. */
export function DividedCard({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="rows">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
