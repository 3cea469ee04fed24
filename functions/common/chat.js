export const MESSAGE_CHANNEL_ID = 'messages';
