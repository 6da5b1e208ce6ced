import { View } from 'react-native';

type Frame = [pageX: number, pageY: number, width: number, height: number];

/** Makes `measure` report a frame for each view whose label is a key of `framesByLabel`. */
export function setViewFrames(framesByLabel: Record<string, Frame>) {
  View.prototype.measure.mockImplementation(function (callback) {
    const frame = framesByLabel[this.props['aria-label'] ?? this.props.accessibilityLabel];
    if (frame === undefined) return;
    const [pageX, pageY, width, height] = frame;
    callback(0, 0, width, height, pageX, pageY);
  });
}
