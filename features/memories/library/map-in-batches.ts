/** Maps `inputs` through `mapBatch`, one slice of at most `batchSize` inputs after another. */
export async function mapInBatches<Input, Output>(
    inputs: Input[],
    batchSize: number,
    mapBatch: (batch: Input[]) => Promise<Output[]>
): Promise<Output[]> {
    const outputs: Output[] = [];
    for (let start = 0; start < inputs.length; start += batchSize) {
        outputs.push(...(await mapBatch(inputs.slice(start, start + batchSize))));
    }
    return outputs;
}
