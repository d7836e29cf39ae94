import { customAlphabet } from 'nanoid';
import { CODE_ALPHABET } from '../../../domain/codes';

export const generateCode: (length: number) => string = customAlphabet(CODE_ALPHABET);
