export { UsbSetupScreen as default } from '@/components/usb/UsbSetupScreen';
