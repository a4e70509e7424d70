export interface PhoneModel {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
}

export const PHONE_MODEL_IDS = ['small', 'medium', 'large'] as const;
export type PhoneModelId = (typeof PHONE_MODEL_IDS)[number];

export const PHONE_MODELS: Record<PhoneModelId, PhoneModel> = {
  small: {
    width: 375,
    height: 667,
    topInset: 20,
    bottomInset: 0,
    cornerRadius: 14,
  },
  medium: {
    width: 390,
    height: 844,
    topInset: 47,
    bottomInset: 34,
    cornerRadius: 47,
  },
  large: {
    width: 440,
    height: 956,
    topInset: 62,
    bottomInset: 34,
    cornerRadius: 58,
  },
};

/** Returns the model with the nearest height. */
export function findPhoneModel(height: number): PhoneModel {
  return Object.values(PHONE_MODELS).reduce((nearest, model) =>
    Math.abs(model.height - height) < Math.abs(nearest.height - height)
      ? model
      : nearest,
  );
}
