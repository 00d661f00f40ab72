import { Platform, type PointerEvent, type ViewProps } from 'react-native';

// iOS has its own tap, and would read this out on every control as an extra action.
const ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

/** The props by which a screen reader, a switch or a keyboard activates a plain `View`. */
export function activation(role: ViewProps['role'], activate: () => void): ViewProps {
  const keys = {
    // A key or a switch clicks with no pointer. A finger's own click has been dealt with already.
    onClick({ nativeEvent }: PointerEvent) {
      if (!nativeEvent.detail && !nativeEvent.pointerType) activate();
    },
    // A browser turns keys into clicks for a button alone, and not for a tab or a checkbox.
    onKeyDown({ key }: { key?: string }) {
      if (role !== 'button' && (key === 'Enter' || key === ' ')) activate();
    },
  };
  return {
    accessible: true,
    tabIndex: 0,
    role,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    ...keys,
  };
}
