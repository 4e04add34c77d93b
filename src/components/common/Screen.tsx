import { createContext, use, type ReactNode } from 'react';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { ScreenFocusContext } from './screenFocus';
import { ScrollArea } from './ScrollArea';
import { Column, Row } from './Stack';
import { ToastHost } from './ToastHost';

/** True for a screen that is shown beside its list. */
export const DetailPaneContext = createContext(false);

type ScreenProps = {
  header?: ReactNode;
  /** Stays between the content and the action bar. */
  footer?: ReactNode;
  /** The controls of the bottom bar, with the one primary button last. */
  actions?: ReactNode;
  /** Set for grids and timelines, which are not limited to a readable width. */
  isFullWidth?: boolean;
  children: ReactNode;
};

/** The layout of every screen. The navigator supplies safe areas and keyboard avoidance. */
export function Screen({ header, footer, actions, isFullWidth, children }: ScreenProps) {
  const styles = useStyles();
  const isDetailPane = use(DetailPaneContext);
  const isFocused = use(ScreenFocusContext);
  return (
    <Column gap="medium" isFlexible style={!isFullWidth && styles.readableWidth}>
      <Column gap="medium" isFlexible style={isDetailPane && styles.pane}>
        {header}
        <Column isFlexible>{children}</Column>
        {isFocused && <ToastHost isModal={false} />}
      </Column>
      {footer}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Column>
  );
}

/** A `Screen` whose content scrolls. Long lists use `Screen` with a FlashList instead. */
export function ScrollScreen({ children, ...props }: ScreenProps) {
  const styles = useStyles();
  return (
    <Screen {...props}>
      <ScrollArea keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        {children}
      </ScrollArea>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { padding: SPACING.large, borderRadius: RADIUS, backgroundColor: colors.panel },
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  actions: { alignItems: 'flex-end' },
  scrollContent: { flexGrow: 1, gap: SPACING.large },
}));
