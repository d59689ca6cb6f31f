export { IndexRedirect as default } from '@/features/shell/layouts/IndexRedirect';
