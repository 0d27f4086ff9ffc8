import { render } from '@testing-library/react-native';
import { AppFrame } from '@/components/ui/AppFrame';

/** Draws a screen as the root layout does, so that its sheets, questions and toasts show. */
export const renderInApp = (element) => render(element, { wrapper: AppFrame });
