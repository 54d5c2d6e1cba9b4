import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card hasPadding={false}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
