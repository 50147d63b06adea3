import { z } from 'zod';
import { type Completion, type CompletionRequest, LanguageModel } from './language-model';

export interface ChatCompletionsOptions {
  /** The API's base URL, such as `http://127.0.0.1:8080/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  timeoutMs: number;
}

const MAX_OUTPUT_TOKENS = 2048;

const tokenCountSchema = z.int().min(0).catch(0);
const responseSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
  usage: z.object({ prompt_tokens: tokenCountSchema, completion_tokens: tokenCountSchema }).nullish(),
});

function parseOutput<Output>(content: string, schema: z.ZodType<Output>): Output | null {
  try {
    return schema.parse(JSON.parse(content));
  } catch {
    return null;
  }
}

/** A client of a self-hosted chat-completions server, such as llama.cpp or Ollama. */
export class ChatCompletionsModel extends LanguageModel {
  constructor(private readonly options: ChatCompletionsOptions) {
    super();
  }

  async complete<Output>(request: CompletionRequest<Output>): Promise<Completion<Output>> {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(this.createBody(request)),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`The chat-completions server returned status ${response.status}`);
    }

    const {
      choices: [choice],
      usage,
    } = responseSchema.parse(await response.json());
    const content = choice?.finish_reason === 'length' ? null : choice?.message.content;
    return {
      output: content ? parseOutput(content, request.schema) : null,
      tokensIn: usage?.prompt_tokens ?? 0,
      tokensOut: usage?.completion_tokens ?? 0,
    };
  }

  private createBody({ instructions, text, schema }: CompletionRequest<unknown>): object {
    const jsonSchema = z.toJSONSchema(schema);
    return {
      model: this.options.modelName,
      temperature: 0,
      max_tokens: MAX_OUTPUT_TOKENS,
      messages: [
        // llama.cpp uses the schema only to constrain sampling, so the prompt repeats it.
        { role: 'system', content: `${instructions}\nAnswer with JSON of this schema: ${JSON.stringify(jsonSchema)}` },
        { role: 'user', content: text },
      ],
      response_format: { type: 'json_schema', json_schema: { name: 'answer', schema: jsonSchema } },
    };
  }
}
