export function createFakeSystemShare() {
  const sharedTexts = [];
  const sharedImages = [];
  return {
    sharedTexts,
    sharedImages,
    shareText: async (message) => void sharedTexts.push(message),
    shareImage: async (image) => void sharedImages.push(image),
  };
}
