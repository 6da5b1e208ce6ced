import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Draws a divider between each two of its direct children. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
