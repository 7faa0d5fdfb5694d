/** In pixels from the image's top left corner. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One run of text. A printed row with wide gaps arrives as several. */
export interface RecognizedLine {
  text: string;
  box: BoundingBox;
}

export interface TextRecognizer {
  /** Recognises the text in the local image at `imageUri`, on the device. Lines come in no particular order. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
