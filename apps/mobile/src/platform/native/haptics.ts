import { trigger } from 'react-native-haptic-feedback';
import type { HapticsAdapter } from '../capabilities';

const FEEDBACK_TYPES = { selection: 'selection', success: 'notificationSuccess', celebration: 'impactHeavy' } as const;

export const nativeHaptics: HapticsAdapter = { playFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]) };
