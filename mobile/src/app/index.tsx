export { IndexRedirect as default } from '@/layouts/IndexRedirect';
