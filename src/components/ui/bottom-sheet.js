import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import IconButton from './icon-button';
import StyledText from './styled-text';

const SLIDE_DISTANCE = 80;

/** A modal sheet, shown while mounted. `children` scroll above `footer`. `isBusy` blocks closing. */
export default function BottomSheet({ title, onClose, isBusy, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: true }).start();
  }, [offset]);

  const requestClose = () => !isBusy && onClose();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(requestClose);
  const sheetStyle = {
    paddingBottom: insets.bottom + SPACE.md,
    transform: [{ translateY: isMotionReduced ? 0 : offset }],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={requestClose}
            style={{ flex: 1, minHeight: insets.top }}
          />
          <Animated.View aria-modal style={[styles.sheet, sheetStyle]}>
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <FlexBox isRow style={styles.header}>
                  <StyledText variant="title" role="heading" style={styles.fill}>
                    {title}
                  </StyledText>
                  <IconButton
                    icon={X}
                    label={t`Close`}
                    isDisabled={isBusy}
                    onPress={requestClose}
                  />
                </FlexBox>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
}));
