import type { ReactNode } from 'react';
import { PageScroll } from '../ui/Page';

/** For a page with text inputs. On iOS and in browsers `PageScroll` already keeps them above the keyboard. */
export function InputPageScroll({ children }: { children: ReactNode }): ReactNode {
  return <PageScroll>{children}</PageScroll>;
}
