import { HomeAssistantStandIn } from '../stand-ins/homeAssistant/server';

const [port, ...allowedOrigins] = process.argv.slice(2);

void HomeAssistantStandIn.start({ port: Number(port), allowedOrigins });
