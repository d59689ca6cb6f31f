export { Button } from './Button';
export { Icon, type IconName } from './Icon';
export { Text } from './Text';
