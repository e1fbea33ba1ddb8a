/** The services that need a phone but no account, key or physical device. The dev entry uses them on a phone too. */
export { audioPlayer } from './audio/audioPlayer';
export { audioRecorder } from './audio/audioRecorder';
export { liveAudioPlayer } from './audio/liveAudioPlayer';
export { files } from './files';
export { notifications } from './notifications';
export { permissions } from './permissions';
export { DateTimePicker } from './pickers/DateTimePicker';
export { photoPicker } from './pickers/photoPicker';
export { sharing } from './sharing';
export { tokenStorage } from './tokenStorage';
