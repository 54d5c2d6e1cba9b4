export { ConfirmDialog } from './ConfirmDialog';
export { ModalSheet } from './ModalSheet';
export { ModalWindow } from './ModalWindow';
