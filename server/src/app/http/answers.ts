import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

/** An answer leaves through its schema, which checks every field that it names and strips any other. */
export const answerWriter: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  // At its first use, as compiling them all would slow the start.
  let compiled: z.ZodType | undefined;
  return (answer) => {
    compiled ??= z.compile(schema);
    const { data, error } = compiled.safeParse(answer);
    if (error) throw new Error(`The answer to ${method} ${url} does not match its schema.`, { cause: error });
    return JSON.stringify(data);
  };
};
