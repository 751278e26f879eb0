import type { ComponentProps } from 'react';
import { Button } from '../Button';
import { useIsInputDelayed } from '../prompts/useIsInputDelayed';

/** Appears where the button that started the work was, so it ignores the second tap of a double tap. */
export function CancelButton(props: ComponentProps<typeof Button>) {
  return <Button {...props} variant="outline" isDisabled={useIsInputDelayed()} />;
}
