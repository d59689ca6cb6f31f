export { OrganizerHomeScreen as default } from '@/features/organizer/home/OrganizerHomeScreen';
