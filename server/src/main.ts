import { AppModule } from './app.module.js'
import { reportStartupError } from './errors/startup.error.js'
import { startServer } from './start-server.js'

await startServer(AppModule).catch(reportStartupError)
