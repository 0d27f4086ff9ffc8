import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

const PORTION = 25;

/** Draws a long list that is already in memory a little at a time, so that taps stay instant. */
export function InPortions<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}): ReactElement {
  const [shown, setShown] = useState(PORTION);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown} left)`}
          variant="secondary"
          onPress={() => setShown(shown * 2)}
        />
      )}
    </>
  );
}
