export { OrganizerLayout as default } from '@/features/shell/layouts/OrganizerLayout';
