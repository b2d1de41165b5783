import { serve, type ServeOptions } from '../serve';

process.on('disconnect', () => process.exit());
const { url } = await serve(JSON.parse(process.argv[2]!) as ServeOptions);
process.send!(url);
