export { StackLayout as default } from '@/features/shell/layouts/StackLayout';
