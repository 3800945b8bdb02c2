import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext } from 'react';
import { View } from 'react-native';
import {
  IsInViewContext,
  type ShownToast,
  ToastsContext,
} from '../../hooks/useToast';
import { COLUMN, GUTTER, RADIUS, themedStyles } from '../../theme';
import { IncompleteBadge } from '../Badge';
import { Icon } from '../Icon';
import { Split } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';

/**
 * Drawn by the screen in view at the foot of its content, so that a toast is
 * never behind the keyboard or on the main button. A sheet has its fields there,
 * and gives a `top` instead.
 */
export function Toasts({ top }: { top?: number }) {
  const styles = useStyles();
  const toasts = useContext(ToastsContext);
  const isInView = useContext(IsInViewContext);
  if (!isInView || toasts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.stack, top === undefined ? styles.atFoot : { top }]}>
      {toasts.map(toast => (
        <ToastBar key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

function ToastBar({
  toast: { text, isError, isIncomplete, action, dismiss },
}: {
  toast: ShownToast;
}) {
  const styles = useStyles();
  const button = action && (
    <Touch
      style={styles.action}
      onPress={() => {
        dismiss();
        action.run();
      }}
    >
      <Text variant="strong" colour="toastLink">
        {action.label}
      </Text>
    </Touch>
  );
  return (
    <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
      {isError && <Icon glyph={CircleAlert} colour="onToast" />}
      <Split
        style={styles.content}
        end={isIncomplete ? <IncompleteBadge /> : button}
      >
        <Text variant="label" colour="onToast" style={styles.text}>
          {text}
        </Text>
      </Split>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stack: {
    ...COLUMN,
    position: 'absolute',
    marginVertical: 8,
    gap: 6,
    pointerEvents: 'box-none',
  },
  atFoot: { bottom: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: palette.toast,
  },
  untouchable: { pointerEvents: 'none' },
  content: { flex: 1 },
  text: { paddingVertical: 12 },
  action: { justifyContent: 'center', paddingHorizontal: 8, marginRight: -8 },
}));
