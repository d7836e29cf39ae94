import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';

/** An object in WebAssembly memory, which the garbage collector does not free. */
interface NativeObject {
  delete(): void;
}

interface NativeVector<Item> extends NativeObject {
  push_back(item: Item): void;
  get(index: number): Item;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

export type TranslationModel = NativeObject;

type ResponseOptions = { alignment: boolean; html: boolean; qualityScores: boolean };
type Responses = NativeVector<NativeObject & { getTranslatedText(): string }>;

export interface BlockingService {
  translate(
    model: TranslationModel,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): Responses;
  translateViaPivoting(
    first: TranslationModel,
    second: TranslationModel,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): Responses;
}

/** The part of Bergamot's Emscripten bindings that the worker uses. */
export interface BergamotModule {
  AlignedMemory: new (byteLength: number, alignment: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  VectorString: new () => NativeVector<string>;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  BlockingService: new (config: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    configYaml: string,
    weights: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => TranslationModel;
}

type GemmRoutine = (...args: number[]) => void;

/** The binary imports its matrix routines, which only Firefox provides, and exports fallbacks. */
const GEMM_FALLBACK_EXPORTS = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

function resolveEngineFile(extension: 'js' | 'wasm'): string {
  return require.resolve(
    `@browsermt/bergamot-translator/worker/bergamot-translator-worker.${extension}`,
  );
}

function instantiateEngine(imports: WebAssembly.Imports): WebAssembly.Instance {
  const gemmImports = Object.entries(GEMM_FALLBACK_EXPORTS).map(
    ([importName, exportName]): [string, GemmRoutine] => [
      importName,
      (...args: number[]) => (instance.exports[exportName] as GemmRoutine)(...args),
    ],
  );
  const instance: WebAssembly.Instance = new WebAssembly.Instance(
    new WebAssembly.Module(readFileSync(resolveEngineFile('wasm'))),
    { ...imports, wasm_gemm: Object.fromEntries(gemmImports) },
  );
  return instance;
}

/**
 * Loads the WebAssembly engine without the package's own wrapper, which fails under Node (it calls
 * `require` in an ES module) and downloads models at run time.
 */
export function loadBergamotModule(): Promise<BergamotModule> {
  return new Promise((resolve, reject) => {
    const filename = resolveEngineFile('js');
    // The Emscripten script adds the bindings to the object that it receives as `Module`.
    const emscriptenModule = {
      instantiateWasm(
        imports: WebAssembly.Imports,
        receiveInstance: (instance: WebAssembly.Instance) => void,
      ) {
        // The script must finish evaluating before it can receive the instance.
        Promise.resolve(imports).then(instantiateEngine).then(receiveInstance).catch(reject);
        return {};
      },
      onRuntimeInitialized(this: BergamotModule) {
        resolve(this);
      },
    };
    const runScript = compileFunction(readFileSync(filename, 'utf8'), ['Module'], { filename });
    runScript.call(undefined, emscriptenModule);
  });
}
