export { UnknownRoute as default } from '@/components/start/UnknownRoute';
