export { UnknownLinkScreen as default } from '@/shell/UnknownLinkScreen';
