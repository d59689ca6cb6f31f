import '@/i18n';

import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components';
import { ThemeProvider } from '@/theme';

/** Renders a component under test with the design system's providers only. */
export function renderComponent(element: ReactElement): void {
  render(
    <ThemeProvider preference="light">
      <OverlayHost>{element}</OverlayHost>
    </ThemeProvider>,
  );
}
