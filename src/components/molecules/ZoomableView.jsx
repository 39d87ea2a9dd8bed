import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

/** Fills its parent with `children`, which a pinch enlarges and a drag moves within the frame. */
export function ZoomableView({ children }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function applyGesture({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const scaleRatio = scale / previous.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x * scaleRatio + changeX, -maxX, maxX),
      y: clamp(previous.y * scaleRatio + changeY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(applyGesture),
    Gesture.Pan().averageTouches(true).onChange(applyGesture),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
