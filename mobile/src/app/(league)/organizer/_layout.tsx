export { OrganizerLayout as default } from '@/layouts/OrganizerLayout';
