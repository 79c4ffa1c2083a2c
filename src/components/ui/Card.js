import { View } from 'react-native';

import { TONES } from './tones';

export function Card({ tone = 'surface', className = '', ...props }) {
  return <View className={`rounded-card p-4 ${TONES[tone].className} ${className}`} {...props} />;
}
