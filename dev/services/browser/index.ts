export { audioPlayer, audioRecorder, liveAudioPlayer } from './audio';
export { DateTimePicker } from './DateTimePicker';
export { files, photoPicker, sharing } from './files';
export { notifications } from './notifications';
export { permissions, tokenStorage } from './storage';
