export { StackLayout as default } from '@/layouts/StackLayout';
