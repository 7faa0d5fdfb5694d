import { memo, type ReactElement } from 'react';

/**
 * `memo` that keeps a field's type parameters. `useForm` renders its caller again as soon as it has mounted, and each
 * field subscribes to its own value and error.
 */
export function memoizeField<Component extends (props: never) => ReactElement>(component: Component): Component {
  return memo(component) as unknown as Component;
}
