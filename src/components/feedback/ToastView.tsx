import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { STATUS_STYLES } from '../statusStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { dismissToast, type Toast } from './feedbackStore';

const DURATION_MS = { message: 3000, withAction: 8000 };

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { message, status = 'info', action } = toast;
  const { icon, tone, fillClass } = STATUS_STYLES[status];
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeout = setTimeout(
      dismissToast,
      toast.action ? DURATION_MS.withAction : DURATION_MS.message,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-gutter items-center"
      style={{ top: insets.top + 8 }}
    >
      <View
        role="alert"
        pointerEvents="box-none"
        className={`w-full max-w-column flex-row items-center rounded-card px-4 ${fillClass}`}
        style={SHADOWS.floating}
      >
        <View pointerEvents="none" className="flex-1 flex-row items-center gap-2 py-3.5">
          <Icon name={icon} color={tone} />
          <Text variant="label" tone={tone} className="flex-1">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            className="items-end justify-center pl-2"
          >
            <Text variant="label" tone={tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
