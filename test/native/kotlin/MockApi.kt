package com.countalong.app.widget.core

import com.sun.net.httpserver.HttpExchange
import com.sun.net.httpserver.HttpServer
import java.net.InetSocketAddress
import java.util.concurrent.ConcurrentLinkedQueue
import java.util.concurrent.CopyOnWriteArrayList

const val API_KEY = "test-key"

/** The shape of an entry of widgetRequests.json. */
data class RecordedRequest(val method: String, val path: String, val source: String?, val body: String?)

/** A loopback server that records the requests bearing API_KEY and plays back queued responses. */
class MockApi : AutoCloseable {
    private val responses = ConcurrentLinkedQueue<Pair<Int, String>>()
    private val server = HttpServer.create(InetSocketAddress("127.0.0.1", 0), 0).apply {
        createContext("/", ::handleExchange)
        start()
    }

    val origin = "http://127.0.0.1:${server.address.port}"
    val requests = CopyOnWriteArrayList<RecordedRequest>()
    val idempotencyKeys = CopyOnWriteArrayList<String?>()

    fun addResponse(status: Int, body: String) {
        responses.add(status to body)
    }

    override fun close() = server.stop(0)

    private fun handleExchange(exchange: HttpExchange) {
        val headers = exchange.requestHeaders
        check(headers.getFirst("Authorization") == "Bearer $API_KEY") { "Authorization must bear API_KEY" }
        val requestBody = exchange.requestBody.reader().readText().ifEmpty { null }
        val source = headers.getFirst("X-Countalong-Source")
        requests.add(RecordedRequest(exchange.requestMethod, exchange.requestURI.toString(), source, requestBody))
        idempotencyKeys.add(headers.getFirst("Idempotency-Key"))
        val (status, body) = responses.remove()
        exchange.sendResponseHeaders(status, 0)
        exchange.responseBody.use { it.write(body.toByteArray()) }
    }
}
