import type { ReactElement } from 'react';
import { Button, type Action } from './Button';

export function RemoveButton(action: Action): ReactElement {
  return <Button variant="dangerText" icon="trash-outline" {...action} />;
}
